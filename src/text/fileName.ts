const LONGEST_STEM = 60;

/** A name that every file system takes, made from the user's text. `ending` includes its dot. */
export function fileName(title: string, ending: string): string {
  // Android takes a file's address as a java.net.URI, which refuses square brackets and carets.
  const rounded = title.replace(/\[/g, '(').replace(/]/g, ')');
  const words = rounded.replace(/[\u0000-\u001f\u007f/\\:*?"<>|%#^\u202a-\u202e\u2066-\u2069\s]+/g, ' ');
  // Cut by code point, so that an emoji is never halved and the name stays within 255 bytes.
  const stem = [...words.replace(/^[. ]+/, '')]
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/[. ]+$/, '');
  const isWindowsDevice = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem);
  return `${isWindowsDevice ? '_' : ''}${stem || 'Untitled'}${ending}`;
}
