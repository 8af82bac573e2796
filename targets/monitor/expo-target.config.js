/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'device-activity-monitor',
  name: 'WorthwhileMonitor',
  bundleIdentifier: '.monitor',
  // The default is 18.0, which would leave iOS 16 and 17 with a shield and no monitor.
  deploymentTarget: '16.4',
  frameworks: ['ManagedSettings'],
  // This target type inherits neither Family Controls nor the App Group from the app.
  entitlements: { ...config.ios.entitlements },
});
