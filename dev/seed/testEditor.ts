/** Signs in to /admin in development and in the browser tests. No production database has it. */
export const TEST_EDITOR = { name: 'Test Editor', email: 'editor@periyol.test', password: 'fairy-chimneys' };
