import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Declares the viewer's scheme, without which neither system says whether it is installed. */
export const withViewerLink: ConfigPlugin<string> = (config, scheme) => {
  const withIos = withInfoPlist(config, (mod) => {
    const declared = (mod.modResults.LSApplicationQueriesSchemes ?? []) as string[];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...declared, scheme])];
    return mod;
  });

  return withAndroidManifest(withIos, (mod) => {
    // Appended, since the in-app browser needs the https entry that is there already.
    const [queries = {}, ...others] = mod.modResults.manifest.queries ?? [];
    const intents = [queries, ...others].flatMap(({ intent = [] }) => intent);
    if (intents.some(({ data = [] }) => data.some(({ $ }) => $['android:scheme'] === scheme))) return mod;
    const intent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    };
    mod.modResults.manifest.queries = [
      { ...queries, intent: [...(queries.intent ?? []), intent] },
      ...others,
    ];
    return mod;
  });
};
