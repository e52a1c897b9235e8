import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Patch,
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
import { createInvalidIdError, createPhotoNotFoundError } from './media.errors.js'
import { MediaService } from './media.service.js'

const MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * MEGABYTE
const MULTIPART_OVERHEAD_BYTES = 4096
const BINARY_SCHEMA = { type: 'string', format: 'binary' }

const photoSchema = z.object({ id: z.uuid() }).meta({ id: 'Photo' })
const photoListSchema = z.object({ ids: z.array(z.uuid()) }).meta({ id: 'PhotoList' })

const UPLOAD_SCHEMA = {
  type: 'object',
  properties: {
    id: { type: 'string', format: 'uuid', description: 'Defaults to a new id. Repeating an id stores nothing.' },
    photo: BINARY_SCHEMA,
  },
  required: ['photo'],
}

const PhotoId = () => Param('id', new ParseUUIDPipe({ exceptionFactory: createPhotoNotFoundError }))
const UploadId = () => Body('id', new ParseUUIDPipe({ optional: true, exceptionFactory: createInvalidIdError }))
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
  @UseInterceptors(
    FileInterceptor('photo', {
      limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 1, fieldSize: MULTIPART_OVERHEAD_BYTES },
    }),
  )
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: UPLOAD_SCHEMA })
  @ApiCreatedResponse({ description: 'The photo is stored as a JPEG without metadata.', standardSchema: photoSchema })
  @Bind(CurrentAccount(), UploadedFile(), UploadId())
  createPhoto(account, file, photoId) {
    return this.mediaService.createPhoto(account.id, file?.buffer, photoId)
  }

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ description: "The ids of the account's photos.", standardSchema: photoListSchema })
  @Bind(CurrentAccount())
  listPhotos(account) {
    return this.mediaService.listPhotos(account.id)
  }

  @Get(':id')
  @Header('Cache-Control', 'no-store')
  @ApiPhotoId()
  @ApiOkResponse({ description: 'The photo.', content: { 'image/jpeg': { schema: BINARY_SCHEMA } } })
  @Bind(CurrentAccount(), PhotoId())
  async getPhoto(account, photoId) {
    return new StreamableFile(await this.mediaService.getPhotoContent(account.id, photoId), { type: 'image/jpeg' })
  }

  @Patch(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiPhotoId()
  @ApiNoContentResponse({ description: 'The photo has the new id. A photo that already had it is kept in its place.' })
  @Bind(CurrentAccount(), PhotoId(), Body({ schema: photoSchema }))
  renamePhoto(account, photoId, { id }) {
    return this.mediaService.renamePhoto(account.id, photoId, id)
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
