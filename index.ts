// First, so that the database and fonts open while the rest of the app loads.
import './src/screens/root/start';
import './src/platform/browser-back';
import 'expo-router/entry';
