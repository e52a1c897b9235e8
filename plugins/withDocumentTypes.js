const SALTBOX_TYPE = {
  UTTypeIdentifier: 'app.saltbox.recipes.file',
  UTTypeDescription: 'Saltbox recipes',
  UTTypeConformsTo: ['public.data', 'public.content'],
  UTTypeTagSpecification: { 'public.filename-extension': ['saltbox'] },
}

// Other apps' exports have types that only those apps declare, or none, so the generic types are included. The app
// tells files apart by their contents.
const IOS_FOREIGN_TYPES = ['public.zip-archive', 'public.json', 'public.data']
const ANDROID_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/json',
  'application/octet-stream',
]

const INFO_PLIST = {
  UTExportedTypeDeclarations: [SALTBOX_TYPE],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Saltbox recipes',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [SALTBOX_TYPE.UTTypeIdentifier],
    },
    { CFBundleTypeName: 'Recipe exports', LSHandlerRank: 'Alternate', LSItemContentTypes: IOS_FOREIGN_TYPES },
  ],
  // iOS then passes a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
}

const INTENT_FILTERS = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: ANDROID_MIME_TYPES.map(mimeType => ({ scheme: 'content', mimeType })),
  },
  { action: 'SEND', category: ['DEFAULT'], data: ANDROID_MIME_TYPES.map(mimeType => ({ mimeType })) },
]

/** Offers the app for Saltbox files, backups and other apps' exports in Files, Mail and the share sheet. */
module.exports = config => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...INFO_PLIST } },
  android: { ...config.android, intentFilters: INTENT_FILTERS },
})
