export class StorageFullError extends Error {
  constructor() {
    super('Not enough storage');
  }
}

export class NewerDataError extends Error {
  constructor() {
    super(
      'Your maps, flags and trails were saved by a newer version of Hachure. They are untouched. Update the app to open them.',
    );
  }
}
