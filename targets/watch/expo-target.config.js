/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'SplitbeatRemote',
  displayName: 'Splitbeat',
  bundleIdentifier: '.watchkitapp',
  icon: '../../assets/icon.png',
  deploymentTarget: '11.0',
  colors: { $accent: '#9DEC2C' },
};
