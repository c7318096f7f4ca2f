"""A forest: gusts of wind, rustling leaves and five bird songs."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from sound_builder import dsp
from sound_builder.dsp import LOOP_SECONDS, SAMPLE_RATE_HZ, Signal


@dataclass(frozen=True)
class Note:
    contour_hz: tuple[float, ...]
    duration_seconds: float
    rest_seconds: float


@dataclass(frozen=True)
class Song:
    notes: tuple[Note, ...]
    count_per_loop: int
    level_db: float


BUSH_WARBLER = Song(
    (
        Note((1150, 1230, 1260, 1270), 1.0, 0.07),
        Note((2000, 2350), 0.11, 0.04),
        Note((3900, 3300), 0.07, 0.03),
        Note((3100, 2300, 2150, 2250), 0.24, 0),
    ),
    count_per_loop=5,
    level_db=-4,
)
TIT = Song((Note((5200, 5600, 5000), 0.08, 0.04), Note((3700, 3550), 0.13, 0.11)) * 4, 12, -6)
WREN = Song((Note((5800, 4300, 3600), 0.04, 0.025),) * 18, 11, -8)
FINCH = Song((Note((2700, 4100, 3100), 0.09, 0.22), Note((3000, 4400, 3900), 0.07, 0.3)), 37, -6)
CUCKOO = Song((Note((700, 760, 730), 0.14, 0.17), Note((600, 590), 0.28, 0.75)) * 3, 3, -10)


def synthesize_forest(rng: Generator) -> Signal:
    birds = dsp.apply_reverb(rng, synthesize_birds(rng), rt60_seconds=1.5, wet_db=-4)
    return dsp.scale_to_rms(synthesize_wind(rng), 0) + dsp.scale_to_rms(birds, -8)


def synthesize_wind(rng: Generator) -> Signal:
    """Return wind whose higher bands respond more to a gust, so that gusts sound brighter."""
    gust = dsp.generate_modulation(rng, max_rate_hz=0.22)
    # A gust reaches the right channel 0.5 s after the left.
    gusts = np.stack([gust, np.roll(gust, SAMPLE_RATE_HZ // 2)])
    flutter = dsp.generate_modulation(rng, max_rate_hz=12)
    low_band = dsp.generate_noise(rng, {30: -25, 160: 0, 380: -3, 1500: -28, 10_000: -55})
    middle_band = dsp.generate_noise(rng, {150: -30, 620: 0, 1200: -8, 8000: -36})
    leaves = dsp.generate_impulses(rng, 2500, {700: -35, 3500: 0, 7000: -3, 14_000: -18})
    wind: Signal = (
        low_band * (0.4 + 0.5 * gusts)
        + middle_band * (0.12 + 0.9 * gusts**2)
        + leaves * (0.04 + 0.7 * gusts**3 * flutter)
    )
    return wind


def synthesize_birds(rng: Generator) -> Signal:
    loop = dsp.create_silence()
    for song in (BUSH_WARBLER, TIT, WREN, FINCH, CUCKOO):
        for song_index in range(song.count_per_loop):
            start_seconds = (song_index + rng.uniform(0, 0.8)) * LOOP_SECONDS / song.count_per_loop
            gain = dsp.convert_db_to_gain(song.level_db + rng.uniform(-9, 0))
            pan = rng.uniform(-0.85, 0.85)
            dsp.add_event(loop, gain * synthesize_song(rng, song), start_seconds, pan)
    return loop


def synthesize_song(rng: Generator, song: Song) -> Signal:
    """Return `song` at a slightly different pitch and tempo on each call."""
    pitch_scale = rng.lognormal(0, 0.04)
    samples_per_second = SAMPLE_RATE_HZ * rng.lognormal(0, 0.08)
    segments: list[Signal] = []
    for note in song.notes:
        positions = np.linspace(0, 1, round(note.duration_seconds * samples_per_second))
        contour_hz = pitch_scale * rng.lognormal(np.log(note.contour_hz), 0.012)
        pitches_hz = np.interp(positions, np.linspace(0, 1, len(note.contour_hz)), contour_hz)
        tone = dsp.generate_sweep(pitches_hz) + 0.05 * dsp.generate_sweep(2 * pitches_hz)
        segments.append(rng.uniform(0.7, 1) * tone * np.sin(np.pi * positions))
        segments.append(np.zeros(round(note.rest_seconds * samples_per_second)))
    samples = np.concatenate(segments)
    return samples * np.interp(np.linspace(0, 1, samples.size), (0, 0.6, 1), (0.45, 1, 0.8))
