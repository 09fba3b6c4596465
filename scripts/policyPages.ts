import policies from '../locales/en/policies.json';

function asMarkdown({title, sections}: typeof policies.terms) {
  const blocks = sections.flatMap(({heading, paragraphs}) => [
    `## ${heading}`,
    ...paragraphs,
  ]);
  return `${[`# ${title}`, ...blocks].join('\n\n')}\n`;
}

/** The pages that the app stores link to, from the words that the app shows. */
export const POLICY_PAGES = {
  'privacy-policy.md': asMarkdown(policies.privacy),
  'terms-of-service.md': asMarkdown(policies.terms),
  'delete-account-policy.md': asMarkdown(policies.deletion),
};
