import type { Media } from '../../mobile/src/services/media';
import { createBrowserAudio } from './browserAudio';

const CACHE = 'diary';

/** The browser's Cache Storage holds the files across a reload. */
const files: Media['files'] = {
  async keep(temporaryUri, name) {
    const cache = await caches.open(CACHE);
    await cache.put(name, await fetch(temporaryUri));
    URL.revokeObjectURL(temporaryUri);
  },
  async uriOf(name) {
    const file = await caches.match(name, { cacheName: CACHE });
    return file ? URL.createObjectURL(await file.blob()) : null;
  },
  async read(name) {
    const file = await caches.match(name, { cacheName: CACHE });
    if (!file) {
      throw new Error(`There is no file ${name}.`);
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  async write(name, base64) {
    const cache = await caches.open(CACHE);
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    await cache.put(name, new Response(bytes));
  },
  async remove(name) {
    const cache = await caches.open(CACHE);
    await cache.delete(name);
  },
  async list() {
    const cache = await caches.open(CACHE);
    return (await cache.keys()).map(({ url }) =>
      url.slice(url.lastIndexOf('/') + 1),
    );
  },
  async removeAll() {
    await caches.delete(CACHE);
  },
};

const photos: Media['photos'] = {
  pick: (source, limit) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = source === 'library';
      input.oncancel = () => resolve([]);
      input.onchange = () => {
        const chosen = Array.from(input.files ?? []).slice(0, limit);
        resolve(chosen.map(file => URL.createObjectURL(file)));
      };
      input.click();
    }),
};

const permissions: Media['permissions'] = {
  request: async name =>
    (await navigator.permissions.query({ name })).state !== 'denied',
  openSettings: async () =>
    console.info(
      'A phone would open its settings. Here, use the site settings.',
    ),
};

export function createBrowserMedia(): Media {
  return { files, photos, permissions, audio: createBrowserAudio() };
}
