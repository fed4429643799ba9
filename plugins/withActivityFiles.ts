import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** iOS has no types of its own for these. The identifiers are the ones that other apps declare. */
const IMPORTED_TYPES = [
  {
    identifier: 'com.topografix.gpx',
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    parent: 'public.xml',
  },
  {
    identifier: 'com.garmin.tcx',
    extension: 'tcx',
    mimeType: 'application/vnd.garmin.tcx+xml',
    parent: 'public.xml',
  },
  {
    identifier: 'com.garmin.fit',
    extension: 'fit',
    mimeType: 'application/vnd.ant.fit',
    parent: 'public.data',
  },
];

// Android apps often send an activity file as plain bytes or XML, and FIT as the image format FITS.
const MIME_TYPES = [
  ...IMPORTED_TYPES.map(({ mimeType }) => mimeType),
  'application/fits',
  'application/gzip',
  'application/octet-stream',
  'application/x-zip-compressed',
  'application/xml',
  'application/zip',
  'text/xml',
];

/** Offers "Open with Daystride" for GPX, TCX, FIT and ZIP files. */
const withActivityFiles: ConfigPlugin = (config) => {
  const infoPlist = {
    ...config.ios?.infoPlist,
    // Opening in place would need access to the other app's file, and would expose Documents.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Activity file',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          ...IMPORTED_TYPES.map(({ identifier }) => identifier),
          'org.gnu.gnu-zip-archive',
          'public.zip-archive',
        ],
      },
    ],
    UTImportedTypeDeclarations: IMPORTED_TYPES.map(
      ({ identifier, extension, mimeType, parent }) => ({
        UTTypeIdentifier: identifier,
        UTTypeDescription: `${extension.toUpperCase()} file`,
        UTTypeConformsTo: [parent],
        UTTypeTagSpecification: {
          'public.filename-extension': [extension],
          'public.mime-type': [mimeType],
        },
      }),
    ),
  };
  const viewFilter = {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
  };
  const intentFilters = [...(config.android?.intentFilters ?? []), viewFilter];
  const android = {
    enabled: true,
    singleShareMimeTypes: MIME_TYPES,
    multipleShareMimeTypes: MIME_TYPES,
  };
  return withPlugins(
    { ...config, ios: { ...config.ios, infoPlist }, android: { ...config.android, intentFilters } },
    [['expo-sharing', { android }]],
  );
};

export default withActivityFiles;
