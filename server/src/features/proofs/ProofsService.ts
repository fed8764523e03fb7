import { Injectable, StreamableFile } from '@nestjs/common';
import type {
  JobProofQuery,
  SiteProofCsvQuery,
  SiteProofQuery,
} from '@spruceline/contract';
import { create as createContentDisposition } from 'content-disposition';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import { createCsvResponse } from '../../http/csvResponse';
import { PdfRenderer } from './PdfRenderer';
import { getProofName, type Proof, type SiteProof } from './Proof';
import { readJobProof, readSiteProof } from './proofReads';
import { createVisitTable } from './visitTable';

@Injectable()
export class ProofsService {
  constructor(
    private readonly database: Database,
    private readonly pdfRenderer: PdfRenderer,
  ) {}

  async getJobPdf(
    actor: UserActor,
    jobId: string,
    { language = actor.language }: JobProofQuery,
  ): Promise<StreamableFile> {
    const proof = await this.database.readAs(actor, transaction =>
      readJobProof(transaction, jobId, language),
    );
    return this.createPdfResponse(proof);
  }

  async getSitePdf(
    actor: UserActor,
    siteId: string,
    query: SiteProofQuery,
  ): Promise<StreamableFile> {
    return this.createPdfResponse(
      await this.getSiteProof(actor, siteId, query),
    );
  }

  async getSiteCsv(
    actor: UserActor,
    siteId: string,
    query: SiteProofCsvQuery,
  ): Promise<StreamableFile> {
    const proof = await this.getSiteProof(actor, siteId, query);
    return createCsvResponse({
      baseName: getProofName(proof),
      separator: query.separator,
      ...createVisitTable(proof),
    });
  }

  private getSiteProof(
    actor: UserActor,
    siteId: string,
    { from, to, language = actor.language }: SiteProofQuery,
  ): Promise<SiteProof> {
    return this.database.readAs(actor, transaction =>
      readSiteProof(transaction, siteId, { from, to, language }),
    );
  }

  private async createPdfResponse(proof: Proof): Promise<StreamableFile> {
    const { filename, content } = await this.pdfRenderer.renderFile(proof);
    return new StreamableFile(content, {
      type: 'application/pdf',
      disposition: createContentDisposition(filename),
    });
  }
}
