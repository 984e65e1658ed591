// First, so that the database opens while the rest of the app loads.
import './src/store/start';
import './src/platform/browser-back';
import 'expo-router/entry';
