declare module '*.xcstrings' {
  type Localizations = Record<'en' | 'de', { stringUnit: { value: string } }>;
  const catalog: { strings: Record<string, { localizations: Localizations }> };
  export default catalog;
}
