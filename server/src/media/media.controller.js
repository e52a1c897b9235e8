import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common'
import { FileInterceptor } from '@nestjs/platform-express'
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiParam,
} from '@nestjs/swagger'
import { z } from 'zod'
import { CurrentAccount } from '../auth/auth.decorators.js'
import { BodyLimit } from '../http/bodyLimit.decorator.js'
import { AccountLimits } from '../load/accountLimits.decorator.js'
import { MAX_UPLOAD_MB, MEGABYTE } from './media.constants.js'
import { createPhotoNotFoundError } from './media.errors.js'
import { MediaService } from './media.service.js'

const MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * MEGABYTE
const MULTIPART_OVERHEAD_BYTES = 4096
const BINARY_SCHEMA = { type: 'string', format: 'binary' }

const photoSchema = z.object({ id: z.uuid() }).meta({ id: 'Photo' })

const PhotoId = () => Param('id', new ParseUUIDPipe({ exceptionFactory: createPhotoNotFoundError }))
const ApiPhotoId = () => ApiParam({ name: 'id', type: 'string', format: 'uuid' })

@Controller('media')
@Dependencies(MediaService)
export class MediaController {
  constructor(mediaService) {
    this.mediaService = mediaService
  }

  @Post()
  @AccountLimits({
    maxPerAccount: 3,
    maxPerInstance: 12,
    hourlyLimit: {
      name: 'uploads_per_account',
      settingName: 'UPLOAD_HOURLY_LIMIT',
      message: "That's a lot of photos at once. Try again in an hour.",
    },
  })
  @BodyLimit({
    bytes: MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    message: `That photo is too large. The limit is ${MAX_UPLOAD_MB} MB.`,
  })
  @UseInterceptors(FileInterceptor('photo', { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } }))
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', properties: { photo: BINARY_SCHEMA }, required: ['photo'] } })
  @ApiCreatedResponse({ description: 'The photo is stored as a JPEG without metadata.', standardSchema: photoSchema })
  @Bind(CurrentAccount(), UploadedFile())
  createPhoto(account, file) {
    return this.mediaService.createPhoto(account.id, file?.buffer)
  }

  @Get(':id')
  @Header('Cache-Control', 'no-store')
  @ApiPhotoId()
  @ApiOkResponse({ description: 'The photo.', content: { 'image/jpeg': { schema: BINARY_SCHEMA } } })
  @Bind(CurrentAccount(), PhotoId())
  async getPhoto(account, photoId) {
    return new StreamableFile(await this.mediaService.getPhotoContent(account.id, photoId), { type: 'image/jpeg' })
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiPhotoId()
  @ApiNoContentResponse({ description: 'The photo is deleted.' })
  @Bind(CurrentAccount(), PhotoId())
  deletePhoto(account, photoId) {
    return this.mediaService.deletePhoto(account.id, photoId)
  }
}
