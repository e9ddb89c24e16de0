/** A browser test has a backend of its own, and names it in storage. */
export const apiUrl: string = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
