"""Steady rain: distant rainfall, impacts on nearby surfaces and drops that fall into water."""

import numpy as np
from numpy.random import Generator

from sound_builder import dsp
from sound_builder.dsp import LOOP_SECONDS, Signal


def synthesize_rain(rng: Generator) -> Signal:
    intensity = 0.75 + 0.5 * dsp.generate_modulation(rng, max_rate_hz=0.1)
    rainfall = dsp.generate_noise(rng, {30: -30, 150: 0, 800: -4, 4000: -17, 14_000: -34})
    patter = dsp.generate_impulses(rng, 350, {200: -30, 1500: 0, 5000: -3, 14_000: -20})
    background = intensity * (dsp.scale_to_rms(rainfall, -4) + dsp.scale_to_rms(patter, -8))
    impacts = dsp.scale_to_rms(synthesize_impacts(rng), -9)
    drips = dsp.scale_to_rms(synthesize_drips(rng), -12)
    return background + dsp.apply_reverb(rng, impacts + drips, rt60_seconds=0.4, wet_db=-8)


def synthesize_impacts(rng: Generator) -> Signal:
    """Return drops on leaves and roofs: clicks with a heavily damped resonance."""
    loop = dsp.create_silence()
    times = dsp.create_time_axis(0.03)
    for start_seconds in rng.uniform(0, LOOP_SECONDS, 28 * LOOP_SECONDS):
        resonance = np.sin(2 * np.pi * rng.lognormal(np.log(1500), 0.55) * times)
        click = rng.standard_normal(times.size) * np.exp(-times / 0.0007)
        impact = resonance * np.exp(-times / rng.uniform(0.001, 0.004)) + 0.2 * click
        gain = dsp.convert_db_to_gain(rng.uniform(-20, 0))
        dsp.add_event(loop, gain * impact, start_seconds, pan=rng.uniform(-1, 1))
    return loop


def synthesize_drips(rng: Generator) -> Signal:
    """Return water dripping into puddles from several edges, each at its own rate and pitch."""
    loop = dsp.create_silence()
    for drip_count, pitch_hz, pan in ((71, 950, -0.6), (113, 1500, 0.7), (167, 2300, 0.1)):
        for drip_index in range(drip_count):
            start_seconds = (drip_index + rng.normal(0, 0.25)) * LOOP_SECONDS / drip_count
            bubble = synthesize_bubble(pitch_hz * rng.lognormal(0, 0.16))
            gain = dsp.convert_db_to_gain(rng.uniform(-12, 0))
            dsp.add_event(loop, gain * bubble, start_seconds, pan)
    return loop


def synthesize_bubble(pitch_hz: float) -> Signal:
    """Return the resonance of an air bubble, whose pitch rises as it nears the surface."""
    decay_seconds = 18 / pitch_hz
    times = dsp.create_time_axis(7 * decay_seconds)
    envelope: Signal = np.exp(-times / decay_seconds) - np.exp(-times / 0.0005)
    return envelope * dsp.generate_sweep(pitch_hz * (1 + 0.12 * times / decay_seconds))
