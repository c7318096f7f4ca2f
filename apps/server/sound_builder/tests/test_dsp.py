import numpy as np
import pytest

from sound_builder import dsp
from sound_builder.encoding import encode_loop


def test_event_past_the_last_sample_continues_at_the_first():
    loop = dsp.create_silence()

    dsp.add_event(loop, np.array([1.0, 2.0, 3.0]), start_seconds=128 - 1 / 32_000, pan=-1)

    assert [loop[0, -1], loop[0, 0], loop[0, 1]] == [1, 2, 3]


def test_reverb_tail_of_the_last_sample_continues_at_the_start():
    loop = dsp.create_silence()
    loop[:, -1] = 1

    output = dsp.apply_reverb(np.random.default_rng(0), loop, rt60_seconds=1, wet_db=0)

    assert np.sum(output[0, :32_000] ** 2) == pytest.approx(1)


def test_encode_loop_rejects_a_clipping_signal(tmp_path):
    with pytest.raises(ValueError, match=r"loud\.m4a must be below 1, got 1\.50"):
        encode_loop(np.full((2, 8), 1.5), tmp_path / "loud.m4a")
