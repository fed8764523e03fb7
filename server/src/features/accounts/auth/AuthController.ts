import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import {
  type CodeRequest,
  type CodeRequestResult,
  codeRequestResultSchema,
  codeRequestSchema,
  type LoginRequest,
  loginRequestSchema,
  type LoginResult,
  loginResultSchema,
  type Session,
  sessionSchema,
  type SetPasswordRequest,
  setPasswordSchema,
  type UpdateProfileRequest,
  updateProfileSchema,
  type User,
  userSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { AllowLapsed, CurrentActor, Public, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { LoginService } from './LoginService';
import { SessionService } from './SessionService';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly logins: LoginService,
    private readonly sessions: SessionService,
  ) {}

  @Post('code')
  @Public()
  @Responds(202, codeRequestResultSchema)
  requestCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
  ): Promise<CodeRequestResult> {
    return this.logins.requestCode(request);
  }

  @Post('login')
  @Public()
  @Responds(200, loginResultSchema)
  logIn(
    @Body({ schema: loginRequestSchema }) request: LoginRequest,
  ): Promise<LoginResult> {
    return this.logins.logIn(request);
  }

  @Get('session')
  @Roles('admin', 'cleaner', 'customer')
  @AllowLapsed()
  @Responds(200, sessionSchema)
  getSession(@CurrentActor() actor: UserActor): Promise<Session> {
    return this.sessions.getSession(actor);
  }

  @Post('logout')
  @Roles('admin', 'cleaner', 'customer')
  @AllowLapsed()
  @Responds(204)
  logOut(@CurrentActor() actor: UserActor): Promise<void> {
    return this.sessions.logOut(actor);
  }

  @Post('logout-others')
  @Roles('admin', 'cleaner', 'customer')
  @AllowLapsed()
  @Responds(204)
  logOutOthers(@CurrentActor() actor: UserActor): Promise<void> {
    return this.sessions.logOutOthers(actor);
  }

  @Patch('me')
  @Roles('admin', 'cleaner', 'customer')
  @AllowLapsed()
  @Responds(200, userSchema)
  updateProfile(
    @CurrentActor() actor: UserActor,
    @Body({ schema: updateProfileSchema }) changes: UpdateProfileRequest,
  ): Promise<User> {
    return this.sessions.updateProfile(actor, changes);
  }

  @Post('password')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(204)
  setPassword(
    @CurrentActor() actor: UserActor,
    @Body({ schema: setPasswordSchema }) request: SetPasswordRequest,
  ): Promise<void> {
    return this.sessions.setPassword(actor, request);
  }
}
