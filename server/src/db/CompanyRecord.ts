import { Column, PrimaryColumn } from 'typeorm';

export abstract class CompanyRecord {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') companyId!: string;
}
