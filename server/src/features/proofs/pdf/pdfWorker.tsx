import { Document, renderToBuffer } from '@react-pdf/renderer';
import { getProofName, type Proof } from '../Proof';
import { createProofFormatter } from '../ProofFormatter';
import { FontFamiliesContext, prepareText } from './fonts';
import { FormatterContext } from './FormatterContext';
import { shrinkImages } from './images';
import { JobPages } from './JobPages';
import { SitePages } from './SitePages';

/** The entry point of the PDF worker thread. */
export default async function renderProof(input: Proof): Promise<Buffer> {
  const { data: proof, fontFamilies } = await prepareText(input);
  const pages =
    proof.kind === 'job' ? (
      <JobPages
        proof={{ ...proof, images: await shrinkImages(proof.images) }}
      />
    ) : (
      <SitePages proof={proof} />
    );
  return renderToBuffer(
    <Document
      title={getProofName(input)}
      author={input.companyName}
      language={input.language}
      creator="Spruceline"
      producer="Spruceline"
    >
      <FormatterContext value={createProofFormatter(proof)}>
        <FontFamiliesContext value={fontFamilies}>{pages}</FontFamiliesContext>
      </FormatterContext>
    </Document>,
  );
}
