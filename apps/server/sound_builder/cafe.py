"""A café: unintelligible conversation in a reverberant room, with cups and spoons."""

import numpy as np
from numpy.random import Generator

from sound_builder import dsp
from sound_builder.dsp import LOOP_SECONDS, SAMPLE_RATE_HZ, Signal

SPEAKER_PITCHES_HZ = (95, 104, 112, 120, 128, 138, 150, 175, 186, 196, 206, 218, 230, 245)
VOWEL_FORMANTS_HZ = (
    (750, 1200, 2600),
    (320, 2200, 2900),
    (360, 1250, 2300),
    (490, 1850, 2500),
    (500, 870, 2550),
    (560, 1450, 2450),
)
CUP_MODE_RATIOS = (1, 1.58, 2.31, 3.12)


def synthesize_cafe(rng: Generator) -> Signal:
    murmur = dsp.apply_reverb(rng, synthesize_murmur(rng), rt60_seconds=0.9, wet_db=4)
    crockery = dsp.apply_reverb(rng, synthesize_crockery(rng), rt60_seconds=0.9, wet_db=-1)
    room_tone = dsp.generate_noise(rng, {25: -20, 90: 0, 1000: -18, 12_000: -42})
    return (
        dsp.scale_to_rms(murmur, 0)
        + dsp.scale_to_rms(crockery, -16)
        + dsp.scale_to_rms(room_tone, -13)
    )


def synthesize_murmur(rng: Generator) -> Signal:
    loop = dsp.create_silence()
    for pitch_hz in SPEAKER_PITCHES_HZ:
        pan = rng.uniform(-0.9, 0.9)
        speaker_level_db = rng.uniform(-6, 0)
        start_seconds = rng.uniform(0, LOOP_SECONDS)
        end_seconds = start_seconds + LOOP_SECONDS
        while start_seconds < end_seconds:
            phrase = synthesize_phrase(rng, pitch_hz)
            level_db = speaker_level_db + rng.uniform(-4, 2)
            dsp.add_event(loop, dsp.scale_to_rms(phrase, level_db), start_seconds, pan)
            start_seconds += phrase.size / SAMPLE_RATE_HZ + rng.uniform(0.15, 1.6)
    return dsp.apply_filter(loop, {60: -24, 250: 0, 900: 1, 2500: 4, 9000: -12})


def synthesize_phrase(rng: Generator, pitch_hz: float) -> Signal:
    """Return overlapping syllables on one falling intonation contour."""
    syllable_count = int(rng.integers(4, 16))
    # Multiples of 512 samples (16 ms) keep the FFT of each syllable fast.
    boundaries = np.cumsum([0, *(512 * rng.integers(6, 15, syllable_count + 1))])
    accents = rng.lognormal(0, 0.11, boundaries.size) * np.linspace(1.15, 0.88, boundaries.size)
    pitches_hz = pitch_hz * np.interp(np.arange(boundaries[-1]), boundaries, accents)
    sawtooth = np.cumsum(pitches_hz) / SAMPLE_RATE_HZ % 1 - 0.5
    source = sawtooth + 0.06 * rng.standard_normal(sawtooth.size)
    formant_scale = (pitch_hz / 120) ** 0.28
    phrase = np.zeros(source.size)
    for start, end in zip(boundaries[:-2], boundaries[2:], strict=True):
        phrase[start:end] += synthesize_syllable(rng, source[start:end], formant_scale)
    return phrase


def synthesize_syllable(rng: Generator, source: Signal, formant_scale: float) -> Signal:
    """Filter the glottal `source` into a random vowel, at times after a fricative."""
    frequencies_hz = np.fft.rfftfreq(source.size, 1 / SAMPLE_RATE_HZ)
    spectrum = np.fft.rfft(source)
    for formant_hz in formant_scale * rng.choice(VOWEL_FORMANTS_HZ) * rng.lognormal(0, 0.05, 3):
        ratios = frequencies_hz / formant_hz
        spectrum /= 1 - ratios**2 + 1j * ratios * (0.05 + 80 / formant_hz)
    positions = np.linspace(0, 1, source.size)
    vowel = dsp.scale_to_rms(np.fft.irfft(spectrum), rng.uniform(-7, 0))
    syllable: Signal = vowel * np.sin(np.pi * positions) ** 4
    if rng.random() < 0.25:
        hiss = dsp.apply_filter(rng.standard_normal(source.size), {1500: -40, 5000: 0, 12_000: -15})
        syllable += dsp.scale_to_rms(hiss, -19) * np.exp(-(((positions - 0.22) / 0.09) ** 2))
    return syllable


def synthesize_crockery(rng: Generator) -> Signal:
    loop = dsp.create_silence()
    event_count = 44
    for event_index in range(event_count):
        start_seconds = (event_index + rng.random()) * LOOP_SECONDS / event_count
        is_stirring = rng.random() < 0.2
        # A spoon strikes evenly; a cup that is set on its saucer bounces and fades.
        strike_count, interval_seconds, fade_db = (7, 0.21, 0.5) if is_stirring else (3, 0.07, 7)
        level_db = rng.uniform(-10, 0) - (5 if is_stirring else 0)
        pitch_hz = rng.uniform(1500, 3400)
        pan = rng.uniform(-0.9, 0.9)
        for strike_index in range(strike_count):
            gain = dsp.convert_db_to_gain(level_db - fade_db * strike_index + rng.uniform(-4, 0))
            offset_seconds = (strike_index + rng.uniform(-0.2, 0.2)) * interval_seconds
            clink = gain * synthesize_clink(rng, pitch_hz)
            dsp.add_event(loop, clink, start_seconds + offset_seconds, pan)
    return loop


def synthesize_clink(rng: Generator, pitch_hz: float) -> Signal:
    """Return struck porcelain: a click and inharmonic modes, of which the higher decay faster."""
    times = dsp.create_time_axis(0.5)
    clink: Signal = 0.3 * rng.standard_normal(times.size) * np.exp(-times / 0.002)
    for ratio in CUP_MODE_RATIOS:
        envelope = rng.uniform(0.3, 1) / ratio * np.exp(-times * ratio / 0.06)
        clink += envelope * np.sin(2 * np.pi * pitch_hz * ratio * times)
    return clink
