import { Module } from '@nestjs/common'
import { ConfigModule } from '@nestjs/config'
import { AccountsModule } from './accounts/accounts.module.js'
import { AiModule } from './ai/ai.module.js'
import { AuthModule } from './auth/auth.module.js'
import { CleanupModule } from './cleanup/cleanup.module.js'
import { DatabaseModule } from './database/database.module.js'
import { EntitlementsModule } from './entitlements/entitlements.module.js'
import { HealthModule } from './health/health.module.js'
import { HttpModule } from './http/http.module.js'
import { ImportModule } from './import/import.module.js'
import { MailModule } from './mail/mail.module.js'
import { MediaModule } from './media/media.module.js'
import { RateLimitsModule } from './rateLimits/rateLimits.module.js'
import { ReportsModule } from './reports/reports.module.js'

@Module({
  imports: [
    // Infrastructure
    CleanupModule,
    DatabaseModule,
    HttpModule,
    MailModule,
    RateLimitsModule,
    // Routes
    AccountsModule,
    AiModule,
    AuthModule,
    EntitlementsModule,
    HealthModule,
    ImportModule,
    MediaModule,
    ReportsModule,
  ],
})
export class AppModule {
  static register(settings) {
    const configModule = ConfigModule.forRoot({
      isGlobal: true,
      ignoreEnvFile: true,
      skipProcessEnv: true,
      load: [() => settings],
    })
    return { module: AppModule, imports: [configModule] }
  }
}
