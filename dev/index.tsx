import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import type {ReactElement} from 'react';
import App from '../App';
import bold from '../src/assets/fonts/Figtree-Bold.ttf';
import light from '../src/assets/fonts/Figtree-Light.ttf';
import medium from '../src/assets/fonts/Figtree-Medium.ttf';
import regular from '../src/assets/fonts/Figtree-Regular.ttf';
import semiBold from '../src/assets/fonts/Figtree-SemiBold.ttf';
import {createStorage} from '../src/services/storage/createStorage';
import {fonts} from '../src/theme';
import ControlPanel from './controls/ControlPanel';
import {PENDING_SEED_KEY, seedStorage} from './sampleData/seedStorage';
import {createBrowserServices} from './services/createBrowserServices';

const services = createBrowserServices();

function Preview(): ReactElement {
  return (
    <>
      <App services={services} />
      <ControlPanel />
    </>
  );
}

async function applyPendingSeed(): Promise<void> {
  const seedJson = localStorage.getItem(PENDING_SEED_KEY);
  if (seedJson) {
    localStorage.removeItem(PENDING_SEED_KEY);
    await seedStorage(createStorage(), JSON.parse(seedJson));
  }
}

/** The native projects embed the fonts; a browser has to load them. */
function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.light]: light,
    [fonts.regular]: regular,
    [fonts.medium]: medium,
    [fonts.semiBold]: semiBold,
    [fonts.bold]: bold,
  });
}

Promise.all([applyPendingSeed(), loadFonts()]).then(() => registerRootComponent(Preview));
