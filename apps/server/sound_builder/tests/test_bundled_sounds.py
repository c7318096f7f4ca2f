"""Measurements of the files that the app bundles, after AAC decoding."""

import subprocess
from functools import cache
from pathlib import Path

import numpy as np
import pyloudnorm
import pytest

SOUND_DIRECTORY = Path(__file__).parents[3] / "mobile/src/assets/sounds"
SAMPLE_RATE_HZ = 32_000

for_each_noise = pytest.mark.parametrize("name", ["rain", "cafe", "forest", "waves"])


@cache
def decode_sound(name):
    command = ["ffmpeg", "-i", SOUND_DIRECTORY / f"{name}.m4a", "-f", "f32le", "pipe:"]
    output = subprocess.run(command, stdin=subprocess.DEVNULL, capture_output=True, check=True)
    return np.frombuffer(output.stdout, "<f4").reshape(-1, 2)


def measure_level_db(samples):
    return 10 * np.log10(np.mean(samples**2))


def test_files_total_less_than_6_mb():
    assert 0 < sum(path.stat().st_size for path in SOUND_DIRECTORY.iterdir()) < 6_000_000


@for_each_noise
def test_noise_decodes_to_128_seconds_without_padding(name):
    assert len(decode_sound(name)) == 4_096_000


@for_each_noise
def test_noise_has_the_target_loudness(name):
    loudness_lufs = pyloudnorm.Meter(SAMPLE_RATE_HZ).integrated_loudness(decode_sound(name))

    assert loudness_lufs == pytest.approx(-23, abs=0.3)


@for_each_noise
def test_loop_point_has_no_click(name):
    samples = decode_sound(name)
    around_loop_point = np.concatenate([samples[-8000:], samples[:8000]])
    steps = np.abs(np.diff(around_loop_point, axis=0)).max(axis=1)

    assert steps[7999] < np.percentile(steps, 99)


@for_each_noise
def test_level_is_continuous_at_the_loop_point(name):
    samples = decode_sound(name)

    assert abs(measure_level_db(samples[-1024:]) - measure_level_db(samples[:1024])) < 3


def test_silence_is_128_seconds_of_zeros():
    assert np.array_equal(decode_sound("silence"), np.zeros((4_096_000, 2)))
