import 'expo';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { launch } from './launch';

void preventAutoHideAsync();
void launch();
