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

export const RETURNING_VISITOR = {
  installId: '6f1c0c1e-8a55-4c0e-9d3b-2f6a7b1d4e90',
  firstRunDone: true,
  lang: 'en',
  theme: 'system',
  homeCurrency: 'EUR',
  notifyEvening: false,
  notifyMorning: false,
  aiAgeConfirmed: null,
};
