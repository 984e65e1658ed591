import 'expo';
import './load-fonts';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { launch } from '@/store/launch';

void preventAutoHideAsync();
void launch();
