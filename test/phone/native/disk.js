import { join } from 'node:path';
import { Platform } from 'react-native';

// The package does not export it: jest-expo finds it by its path too.
const SHIPPED_MOCK = join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem');

export const CONTAINER = Platform.select({
  ios: 'file:///var/mobile/Containers/Data/Application/5E1F-77A0/',
  android: 'file:///data/user/0/app.hachure.topo/',
});
export const DOCUMENTS = CONTAINER + Platform.select({ ios: 'Documents/', android: 'files/' });

/** An empty copy of the in-memory native module that expo-file-system ships. */
export function createDisk() {
  let module;
  jest.isolateModules(() => (module = { ...require(SHIPPED_MOCK) }));
  const { FileSystemFile, FileSystemDirectory } = module;
  new FileSystemDirectory(DOCUMENTS).create({ intermediates: true });

  return {
    module: Object.assign(module, { documentDirectory: DOCUMENTS }),
    has: (uri) => new FileSystemFile(uri).exists,
    text: (uri) => new FileSystemFile(uri).textSync(),
    bytes: (uri) => new FileSystemFile(uri).bytesSync(),
    put(uri, content) {
      const file = new FileSystemFile(uri);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      return uri;
    },
    failNextWrite: (message) =>
      jest.spyOn(module.FileSystemFileHandle.prototype, 'writeBytes').mockImplementationOnce(() => {
        throw new Error(message);
      }),
  };
}
