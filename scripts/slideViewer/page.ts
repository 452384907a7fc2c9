// Runs inside the web view. buildSlideViewer.mts bundles it, with the renderer, into one HTML file.
import {
  buildPresentation,
  parseZipLazyMedia,
  RECOMMENDED_ZIP_LIMITS,
  renderSlide,
  type PresentationData,
  type SlideHandle,
} from '@aiden0z/pptx-renderer';
import { toByteArray } from 'base64-js';

import type { SlideCommand, SlideEvent } from '@/domains/units/slideMessages';

declare const ReactNativeWebView: { postMessage(message: string): void };

const chunks: BlobPart[] = [];
let presentation: PresentationData | undefined;
let slideHandle: SlideHandle | undefined;

function sendEvent(event: SlideEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function fitSlide(): void {
  if (!presentation || !slideHandle) return;
  const scale = Math.min(innerWidth / presentation.width, innerHeight / presentation.height);
  Object.assign(slideHandle.element.style, {
    position: 'absolute',
    left: '50%',
    top: '50%',
    transform: `translate(-50%, -50%) scale(${scale})`,
  });
}

async function openPresentation(): Promise<void> {
  const buffer = await new Blob(chunks.splice(0)).arrayBuffer();
  const files = await parseZipLazyMedia(buffer, RECOMMENDED_ZIP_LIMITS);
  presentation = buildPresentation(files, { lazySlides: true });
  const slideCount = presentation.slides.length;
  sendEvent(slideCount > 0 ? { type: 'opened', slideCount } : { type: 'failed' });
}

function showSlide(slideIndex: number): void {
  const slide = presentation?.slides[slideIndex];
  if (!presentation || !slide) return;
  slideHandle?.dispose();
  slideHandle = renderSlide(presentation, slide, { pdfjs: false });
  document.body.replaceChildren(slideHandle.element);
  fitSlide();
}

async function runCommand(command: SlideCommand): Promise<void> {
  if (command.type === 'append') chunks.push(toByteArray(command.base64).slice());
  if (command.type === 'open') await openPresentation();
  if (command.type === 'show') showSlide(command.slideIndex);
}

function handleMessage({ data, source }: MessageEvent<string>): void {
  // JSZip schedules its work by posting messages to this window.
  if (source === window) return;
  runCommand(JSON.parse(data)).catch(() => sendEvent({ type: 'failed' }));
}

// Android dispatches messages on the document and iOS on the window: capturing receives both.
addEventListener('message', handleMessage, { capture: true });
addEventListener('resize', fitSlide);
