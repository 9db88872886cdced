import {pressControl, renderApp, type RenderOptions} from '../renderApp';

/** Mounts the App, opens the Sounds tab and taps the tiles with these titles. */
export async function playSounds(titles: string[], options?: RenderOptions) {
  const {services} = await renderApp(options);
  await pressControl('Sounds', 'tab');
  for (const title of titles) {
    await pressControl(title, 'checkbox');
  }
  return services;
}
