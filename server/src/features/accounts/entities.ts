import type { Language, LoginEvent, Role } from '@spruceline/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { CompanyRecord } from '../../db/CompanyRecord';
import { InstantColumn } from '../../db/InstantColumn';

@Entity('companies')
export class CompanyEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') timeZone!: string;
  @InstantColumn() subscriptionUntil!: string | null;
}

@Entity('users')
export class UserEntity extends CompanyRecord {
  @Column('text') role!: Role;
  @Column('uuid') customerId!: string | null;
  @Column('text') name!: string;
  @Column('text') email!: string;
  @Column('boolean') active!: boolean;
  @Column('text') language!: Language;
  @Column('boolean') mailReports!: boolean;
  @Column('text', { select: false }) passwordHash?: string | null;
  @Column({ type: 'boolean', insert: false, update: false })
  hasPassword!: boolean;
  @InstantColumn() lastLoginAt!: string | null;
  @InstantColumn() lastSeenAt!: string | null;
}

@Entity('sessions')
export class SessionEntity extends CompanyRecord {
  @Column('uuid') userId!: string;
  @Column('text') tokenHash!: string;
  @InstantColumn() lastUsedAt!: string;
}

@Entity('login_events')
export class LoginEventEntity extends CompanyRecord {
  @Column('uuid') userId!: string;
  @Column('text') userName!: string;
  @Column('text') role!: Role;
  @Column('text') method!: LoginEvent['method'];
  @InstantColumn() at!: string;
  @Column('text') deviceId!: string;
  @Column('text') deviceName!: string | null;
  @Column('float8') lat!: number | null;
  @Column('float8') lng!: number | null;
  @Column('text') address!: string | null;
}

export const ACCOUNT_ENTITIES = [
  CompanyEntity,
  UserEntity,
  SessionEntity,
  LoginEventEntity,
];
