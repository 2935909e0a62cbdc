/** Returns the 32-bit FNV-1a hash of `text`, which picks stable colours and shapes. */
export function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

export function pickByHash(options, text) {
  return options[(hashText(text) >>> 8) % options.length];
}
