import 'expo';

import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { launch } from '@/store/launch';

import { ALL_FONTS } from './font-files';

void preventAutoHideAsync();
void launch();
// The root layout waits for these, and carries on if they fail.
loadAsync(ALL_FONTS).catch(() => {});
