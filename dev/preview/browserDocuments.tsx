import type { Documents } from '../../mobile/src/services/documents';

const FRAME = { flex: 1, border: 0 };

/** A page cannot print to a file, so a PDF stays HTML here. Sharing downloads the file. */
export function createBrowserDocuments(): Documents {
  const names = new Map<string, string>();

  async function clear() {
    names.forEach((_, uri) => URL.revokeObjectURL(uri));
    names.clear();
  }

  async function save(name: string, file: Blob) {
    await clear();
    const uri = URL.createObjectURL(file);
    names.set(uri, name);
    return uri;
  }

  return {
    savePdf: (name, html) =>
      save(`${name}.html`, new Blob([html], { type: 'text/html' })),
    saveWorkbook: (name, base64) =>
      save(
        `${name}.xlsx`,
        new Blob([Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))]),
      ),
    saveCalendar: (name, text) => save(`${name}.ics`, new Blob([text])),
    async share(uri) {
      Object.assign(document.createElement('a'), {
        href: uri,
        download: names.get(uri),
      }).click();
    },
    clear,
    PdfView: ({ uri }) => (
      <iframe
        title={names.get(uri)}
        src={uri}
        style={FRAME}
        onLoad={event => fitToWidth(event.currentTarget)}
      />
    ),
  };
}

function fitToWidth({ contentDocument, clientWidth }: HTMLIFrameElement) {
  const body = contentDocument?.body;
  body?.style.setProperty('zoom', String(clientWidth / body.offsetWidth));
}
