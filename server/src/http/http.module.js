import { Module } from '@nestjs/common'
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core'
import { AccountLimitsInterceptor } from '../load/accountLimits.interceptor.js'
import { ApiErrorFilter } from './apiError.filter.js'
import { RequestBodyInterceptor } from './requestBody.interceptor.js'
import { createValidationPipe } from './validationPipe.js'

@Module({
  providers: [
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: AccountLimitsInterceptor },
    { provide: APP_INTERCEPTOR, useClass: RequestBodyInterceptor },
    { provide: APP_PIPE, useFactory: createValidationPipe },
  ],
})
export class HttpModule {}
