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
