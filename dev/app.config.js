module.exports = {
  name: 'Sixte',
  slug: 'sixte',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { favicon: require.resolve('../assets/images/icon.png') },
};
