const createProductionConfig = require('../app.config')

// Its own identifiers let the development build sit beside the release on one phone, with separate data.
module.exports = context => {
  const config = createProductionConfig({ ...context, applicationIdSuffix: '.dev' })

  return {
    ...config,
    name: `${config.name} Dev`,
    slug: `${config.slug}-dev`,
    scheme: `${config.scheme}-dev`,
    platforms: [...config.platforms, 'web'],
    web: { favicon: '../assets/favicon.png' },
  }
}
