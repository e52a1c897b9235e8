const createProductionConfig = require('../app.config')

// Its own identifiers let the development build sit beside the release on one phone, with separate data.
module.exports = context => {
  const config = createProductionConfig(context)

  return {
    ...config,
    name: `${config.name} Dev`,
    slug: `${config.slug}-dev`,
    scheme: `${config.scheme}-dev`,
    platforms: [...config.platforms, 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    web: { favicon: '../assets/favicon.png' },
  }
}
