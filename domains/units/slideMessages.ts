/** From the app to the slide viewer. The file is sent as `append` messages before `open`. */
export type SlideCommand =
  { type: 'append'; base64: string } | { type: 'open' } | { type: 'show'; slideIndex: number };

/** From the slide viewer to the app. */
export type SlideEvent = { type: 'opened'; slideCount: number } | { type: 'failed' };
