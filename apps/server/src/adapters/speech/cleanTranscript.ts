/** Captions of sounds, such as «[Музика]», «(сміх)» or «*шум*». Nobody dictates brackets. */
const SOUND_CAPTION_PATTERN = /\[[^[\]]*\]|\*[^*]*\*|^\s*\([^()]*\)|[♪♫]/gu;
/** Closing lines of videos, which Whisper learned from subtitles and emits for sounds that are not speech. */
const SUBTITLE_PHRASE_PATTERN =
  /(дякую|дякуємо) за перегляд[.!…]*|підписуйтес[ья] на (наш |мій )?канал[.!…]*|продолжение следует[.!…]*/giu;

/** Removes what the model wrote but nobody said. Text without a letter or digit becomes empty. */
export function cleanTranscript(text: string): string {
  const spokenText = text
    .replace(SOUND_CAPTION_PATTERN, ' ')
    .replace(SUBTITLE_PHRASE_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return /[\p{L}\p{N}]/u.test(spokenText) ? spokenText : '';
}
