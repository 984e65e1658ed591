import type { ConfigPlugin } from 'expo/config-plugins';

import { EXTENSION, MEDIA_TYPE } from '../src/domain/transfer/file-schema';

const TYPE_NAME = 'Take Log project';

/** Tells both systems that the app opens project files. `typeId` names the type on iOS. */
export const withProjectFiles: ConfigPlugin<string> = (config, typeId) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: typeId,
          UTTypeDescription: TYPE_NAME,
          // Not public.json, which iOS would preview as text in place of opening the app.
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': [EXTENSION.slice(1)] },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: TYPE_NAME,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [typeId],
        },
      ],
      // The app is then given a copy, which it deletes once it has been read.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    ...config.android,
    intentFilters: [
      ...(config.android?.intentFilters ?? []),
      // Most addresses hide the file's name, which leaves only its type to go by.
      { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content', mimeType: MEDIA_TYPE }] },
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content', mimeType: '*/*', host: '*', pathPattern: `.*\\\\${EXTENSION}` }],
      },
    ],
  },
});
