// Every object of a media key shares one prefix, so that one listing finds them all.

export function getMediaPrefix(key: string): string {
  return `${key}/`;
}

export function getPartPrefix(key: string): string {
  return `${key}/parts/`;
}

export function getPartObjectKey(key: string, partIndex: number): string {
  return `${getPartPrefix(key)}${partIndex}`;
}

/** The object that read URLs serve. An original video has none: it stays in its parts. */
export function getContentObjectKey(key: string): string {
  return `${key}/content`;
}
