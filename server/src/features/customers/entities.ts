import type { AreaType } from '@spruceline/contract';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../../db/CompanyRecord';
import { InstantColumn } from '../../db/InstantColumn';

@Entity('customers')
export class CustomerEntity extends CompanyRecord {
  @Column('text') name!: string;
  @Column('text') number!: string | null;
  @Column('text') billingAddress!: string;
  @Column('text') orderReference!: string;
  @Column('text') notes!: string;
  @Column('boolean') active!: boolean;
  @InstantColumn() createdAt!: string;
}

@Entity('contacts')
export class ContactEntity extends CompanyRecord {
  @Column('uuid') customerId!: string;
  @Column('text') name!: string;
  @Column('text') role!: string;
  @Column('text') email!: string;
  @Column('text') phone!: string;
  @Column('boolean') isMain!: boolean;
}

@Entity('sites')
export class SiteEntity extends CompanyRecord {
  @Column('uuid') customerId!: string;
  @Column('text') name!: string;
  @Column('text') address!: string;
  @Column('float8') lat!: number | null;
  @Column('float8') lng!: number | null;
  @Column('text') accessNotes!: string;
  @Column('boolean') archived!: boolean;
}

@Entity('areas')
export class AreaEntity extends CompanyRecord {
  @Column('uuid') customerId!: string;
  @Column('uuid') siteId!: string;
  @Column('text') name!: string;
  @Column('text') type!: AreaType;
  @Column('text', { array: true }) defaultTasks!: string[];
  @Column('integer') sortOrder!: number;
  @Column('boolean') archived!: boolean;
}

@Entity('task_templates')
export class TaskTemplateEntity extends CompanyRecord {
  @Column('text') name!: string;
  @Column('text') areaType!: AreaType;
  @Column('text', { array: true }) tasks!: string[];
}

export const CUSTOMER_ENTITIES = [
  CustomerEntity,
  ContactEntity,
  SiteEntity,
  AreaEntity,
  TaskTemplateEntity,
];
