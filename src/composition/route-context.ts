/** The route modules. Only Metro provides `require.context`. */
export const routeContext = require.context('../app');
