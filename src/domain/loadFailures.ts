import { ONLY_WEB_ADDRESSES } from './webAddress';

export const LOAD_LIMIT_SECONDS = 30;

/** Why a webpage is not shown, with what to tell the person. */
export const LOAD_FAILURES = {
  offline: {
    title: "No connection — webpage can't be loaded.",
    message: 'Connect to the internet, then try again.',
  },
  timeout: {
    title: 'The page took too long',
    message: `It didn't finish loading within ${LOAD_LIMIT_SECONDS} seconds.`,
  },
  unknownHost: { title: "That site can't be found", message: 'Check the spelling of its address.' },
  certificate: {
    title: "The site's certificate isn't valid",
    message: "Somebody may be posing as the site, so it wasn't loaded.",
  },
  unreachable: { title: "The page can't be loaded", message: "The site didn't answer, or broke off." },
  onlyPlain: { title: 'This page is not secure', message: 'The site offers it only without encryption.' },
  otherScheme: { title: "That link isn't a webpage", message: `${ONLY_WEB_ADDRESSES}.` },
  download: {
    title: 'That address is a file, not a webpage',
    message: 'Download it with your browser, then import it.',
  },
  crashed: { title: 'The page stopped working', message: 'It may have needed too much memory.' },
  needsTablet: {
    title: 'Saving a webpage needs the tablet app',
    message:
      "A browser doesn't let one site read another. Print the page to a PDF from its own tab, then import that.",
  },
};

export type LoadFailure = keyof typeof LOAD_FAILURES;
