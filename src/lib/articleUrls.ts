const LINK_SCHEME_PATTERN = /^(https?:\/\/|mailto:)/i;
const IMAGE_PATH_PATTERN = /^\/images\/[0-9a-f-]{36}$/;

/** Returns `url` with its scheme in lower case, or null unless that is https, http or mailto. */
export function getOpenableUrl(url: string): string | null {
  if (!LINK_SCHEME_PATTERN.test(url)) return null;
  return url.replace(LINK_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

export function getImagePath(imageId: string): string {
  return `/images/${imageId}`;
}

export function isUploadedImagePath(url: string): boolean {
  return IMAGE_PATH_PATTERN.test(url);
}
