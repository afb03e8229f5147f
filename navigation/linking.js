/** mastwatch:// links. A link only opens a screen; none can send a command. */
export const LINKING = {
  prefixes: ['mastwatch://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Sites: 'sites', Map: 'map', Energy: 'energy' } },
      SiteDetail: 'sites/:siteId',
      Alarms: 'alarms/:alarmId?',
      CommandTracking: 'commands/:commandId',
    },
  },
};

/**
 * Overrides for the stack's router. React Navigation restores a link that arrived before sign-in as
 * the only route, which would leave no way back to Home.
 */
export function keepTabsAtRoot(router) {
  return {
    getRehydratedState(state, options) {
      if (state.stale === false) return state;
      const isMissingTabs =
        options.routeNames.includes('Tabs') && !state.routes.some(({ name }) => name === 'Tabs');
      const fullState = isMissingTabs ? { routes: [{ name: 'Tabs' }, ...state.routes] } : state;
      return router.getRehydratedState(fullState, options);
    },
  };
}
