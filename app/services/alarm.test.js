import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import { startAlarm, stopAlarm } from './alarm'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

let players

/** A released shared object throws on any further call. */
function createPlayer() {
  let isReleased = false
  function setPlaying(isPlaying) {
    if (isReleased) throw new Error('Cannot use a shared object that was already released')
    player.playing = isPlaying
  }
  const player = {
    playing: false,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    remove() {},
    release: () => (isReleased = true),
  }
  players.push(player)
  return player
}

beforeEach(() => {
  players = []
  createAudioPlayer.mockImplementation(createPlayer)
})

afterEach(stopAlarm)

test('loops one player, however often it is started', async () => {
  await Promise.all([startAlarm(), startAlarm()])

  expect(players).toMatchObject([{ loop: true, playing: true }])
})

test('plays on a muted phone', async () => {
  await startAlarm()

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }))
})

test('stays silent if it is stopped while it starts', async () => {
  await Promise.all([startAlarm(), stopAlarm()])

  expect(players).toMatchObject([{ playing: false }])
})

test('rings again after it was stopped', async () => {
  await startAlarm()
  stopAlarm()
  await startAlarm()

  expect(players).toMatchObject([{ playing: false }, { playing: true }])
})
