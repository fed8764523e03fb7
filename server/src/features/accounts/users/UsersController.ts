import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  createPageSchema,
  type CreateUserRequest,
  createUserSchema,
  type Page,
  type SignInCode,
  signInCodeSchema,
  type UpdateUserRequest,
  updateUserSchema,
  type User,
  type UserActivity,
  type UserActivityQuery,
  userActivityQuerySchema,
  userActivitySchema,
  type UserQuery,
  userQuerySchema,
  userSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { InvitationsService } from './InvitationsService';
import { UserActivityService } from './UserActivityService';
import { UsersService } from './UsersService';

@Controller('users')
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly invitations: InvitationsService,
    private readonly activity: UserActivityService,
  ) {}

  @Get()
  @Roles('admin')
  @Responds(200, createPageSchema(userSchema))
  listUsers(
    @CurrentActor() actor: UserActor,
    @Query({ schema: userQuerySchema }) query: UserQuery,
  ): Promise<Page<User>> {
    return this.users.listUsers(actor, query);
  }

  @Post()
  @Roles('admin')
  @Responds(201, userSchema)
  createUser(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createUserSchema }) request: CreateUserRequest,
  ): Promise<User> {
    return this.users.createUser(actor, request);
  }

  @Get(':id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, userSchema)
  getUser(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<User> {
    return this.users.getUser(actor, id);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, userSchema)
  updateUser(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateUserSchema }) changes: UpdateUserRequest,
  ): Promise<User> {
    return this.users.updateUser(actor, id, changes);
  }

  @Delete(':id')
  @Roles('admin')
  @Responds(204)
  deleteUser(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.users.deleteUser(actor, id);
  }

  @Post(':id/invitation')
  @Roles('admin')
  @Responds(202)
  resendInvitation(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.invitations.resendInvitation(actor, id);
  }

  @Post(':id/sign-in-code')
  @Roles('admin')
  @Responds(201, signInCodeSchema)
  createSignInCode(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<SignInCode> {
    return this.invitations.createSignInCode(actor, id);
  }

  @Get(':id/activity')
  @Roles('admin')
  @Responds(200, userActivitySchema)
  getActivity(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Query({ schema: userActivityQuerySchema }) query: UserActivityQuery,
  ): Promise<UserActivity> {
    return this.activity.getActivity(actor, id, query);
  }
}
