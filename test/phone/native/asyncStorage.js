/** The native half of AsyncStorage. While `failure` holds a message, writes fail with it. */
export function createAsyncStorage() {
  const values = new Map();
  const write = (change) => (items, done) => {
    if (storage.failure) return done([{ message: storage.failure }]);
    items.forEach(change);
    done();
  };
  const storage = {
    failure: null,
    getAllKeys: (done) => done(null, [...values.keys()]),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet: write(([key, value]) => values.set(key, value)),
    multiRemove: write((key) => values.delete(key)),
  };
  return storage;
}
