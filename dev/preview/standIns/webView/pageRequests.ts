import type { WebViewNavigation } from 'react-native-webview';
import { isLoopbackUrl } from '../../loopback';

export interface PageRequest {
  url: string;
  navigationType: WebViewNavigation['navigationType'];
  postBody?: FormData | URLSearchParams;
  opensNewWindow?: boolean;
}

export interface Page {
  /** The URL after redirects. */
  url: string;
  title: string;
  html: string;
  statusCode: number;
}

export async function fetchPage(request: PageRequest, signal: AbortSignal): Promise<Page> {
  if (!isLoopbackUrl(request.url)) {
    throw new Error(`url is "${request.url}", but the preview loads only loopback URLs`);
  }
  const response = await fetch(request.url, {
    method: request.postBody ? 'POST' : 'GET',
    body: request.postBody,
    headers: { Accept: 'text/html' },
    cache: 'no-store',
    signal,
  });
  const pageDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  // A srcdoc document would resolve relative URLs against the preview's URL.
  const baseElement = pageDocument.createElement('base');
  baseElement.href = response.url;
  pageDocument.head.prepend(baseElement);
  return {
    url: response.url,
    title: pageDocument.title,
    html: pageDocument.documentElement.outerHTML,
    statusCode: response.status,
  };
}

function createFormRequest(form: HTMLFormElement, submitter: HTMLElement | null): PageRequest {
  // A control named "action" or "method" would shadow the form's property of that name.
  const url = new URL(form.getAttribute('action') ?? '', form.baseURI);
  const formData = new FormData(form, submitter);
  const fields = new URLSearchParams([...formData].map(([name, value]) => [name, String(value)]));
  if (form.getAttribute('method')?.toLowerCase() !== 'post') {
    url.search = fields.toString();
    return { url: url.href, navigationType: 'formsubmit' };
  }
  const postBody = form.enctype === 'multipart/form-data' ? formData : fields;
  return { url: url.href, navigationType: 'formsubmit', postBody };
}

/** Cancels the link and form navigations of `frameWindow` and passes them to `onRequest`. */
export function interceptNavigations(
  frameWindow: Window,
  onRequest: (request: PageRequest) => void,
): void {
  frameWindow.addEventListener('click', event => {
    const link = (event.target as Element).closest<HTMLAnchorElement>('a[href]');
    if (!link || event.defaultPrevented) {
      return;
    }
    event.preventDefault();
    if (link.getAttribute('href')?.startsWith('#')) {
      frameWindow.document.getElementById(link.hash.slice(1))?.scrollIntoView();
    } else {
      const opensNewWindow = link.target === '_blank';
      onRequest({ url: link.href, navigationType: 'click', opensNewWindow });
    }
  });

  frameWindow.addEventListener('submit', event => {
    if (!event.defaultPrevented) {
      event.preventDefault();
      onRequest(createFormRequest(event.target as HTMLFormElement, event.submitter));
    }
  });
}
