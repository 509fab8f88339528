export function NoteQuote({ text }: { text: string }) {
  return (
    <blockquote className="rounded-lg bg-ground px-3 py-2 whitespace-pre-line">{text}</blockquote>
  );
}
