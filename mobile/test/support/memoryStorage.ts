export function memoryStorage(stored = {}) {
  const values = new Map(
    Object.entries(stored).map(([key, data]) => [`periyol.${key}`, JSON.stringify({ version: 1, data })]),
  );
  return {
    values,
    read: (key) => JSON.parse(values.get(`periyol.${key}`) ?? '{}').data,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
