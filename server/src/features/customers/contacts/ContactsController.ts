import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import {
  type Contact,
  contactSchema,
  type CreateContact,
  createContactSchema,
  type UpdateContact,
  updateContactSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { ContactsService } from './ContactsService';

@Controller('contacts')
export class ContactsController {
  constructor(private readonly contacts: ContactsService) {}

  @Get(':id')
  @Roles('admin')
  @Responds(200, contactSchema)
  getContact(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Contact> {
    return this.contacts.getContact(actor, id);
  }

  @Post()
  @Roles('admin')
  @Responds(201, contactSchema)
  createContact(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createContactSchema }) body: CreateContact,
  ): Promise<Contact> {
    return this.contacts.createContact(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, contactSchema)
  updateContact(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateContactSchema }) body: UpdateContact,
  ): Promise<Contact> {
    return this.contacts.updateContact(actor, id, body);
  }

  @Delete(':id')
  @Roles('admin')
  @Responds(204)
  deleteContact(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.contacts.deleteContact(actor, id);
  }
}
