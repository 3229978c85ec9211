import styles from './Detail.module.css';

/** A text as its author wrote it, with its line breaks. Renders nothing for an empty one. */
export function Paragraphs({ text }: { text: string }) {
  return text && <p className={styles.paragraphs}>{text}</p>;
}
