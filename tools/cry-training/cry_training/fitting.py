"""The optimization loop for one network."""

import logging
from collections.abc import Sequence
from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.optim.lr_scheduler import LambdaLR

from cry_training.corpus import Corpus
from cry_training.examples import Example, ExampleGenerator
from cry_training.losses import (
    compute_distillation_losses,
    compute_frame_losses,
    compute_label_losses,
)
from cry_training.muon import Muon
from cry_training.network import TIME_STRIDE, CryDetector, run_ensemble

BATCH_SIZE = 32
TEACHER_LEARNING_RATE = 4e-3
STUDENT_LEARNING_RATE = 2e-3
WEIGHT_DECAY = 0.1
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.5
DISTILLATION_WEIGHT = 0.8
LOG_INTERVAL = 250

logger = logging.getLogger(__name__)


def stack_examples(examples: list[Example]) -> tuple[Tensor, Tensor, Tensor]:
    inputs = np.stack([example.network_input for example in examples])
    labels = [example.label for example in examples]
    frame_labels = np.stack([example.frame_labels[::TIME_STRIDE] for example in examples])
    return torch.from_numpy(inputs), torch.tensor(labels), torch.from_numpy(frame_labels)


def compute_losses(
    model: CryDetector, examples: list[Example], teachers: Sequence[CryDetector]
) -> tuple[Tensor, Tensor]:
    """Return each example's total loss, and its loss against its label alone."""
    inputs, labels, frame_labels = stack_examples(examples)
    label_logits, frame_logits = model(inputs)
    label_losses = compute_label_losses(label_logits, labels, frame_labels)
    clip_losses = label_losses
    if teachers:
        teacher_logits = run_ensemble(teachers, inputs).label_logits
        distillation_losses = compute_distillation_losses(label_logits, teacher_logits)
        clip_losses = label_losses.lerp(distillation_losses, DISTILLATION_WEIGHT)
    return clip_losses + compute_frame_losses(frame_logits, frame_labels), label_losses


def compute_learning_rate_factor(step: int, step_count: int) -> float:
    """Warm up, hold, then decay linearly to 0."""
    return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_FRACTION)


def create_schedulers(model: CryDetector, learning_rate: float, step_count: int) -> list[LambdaLR]:
    """Schedule Muon for the kernels of the hidden layers and AdamW for the other parameters."""
    kernels = [layer.convolution.weight for layer in model.layers[1:]]
    other_parameters = [item for item in model.parameters() if item not in set(kernels)]
    optimizers = [
        Muon(kernels, learning_rate, weight_decay=WEIGHT_DECAY),
        torch.optim.AdamW(other_parameters, learning_rate, weight_decay=0, fused=True),
    ]
    schedule = partial(compute_learning_rate_factor, step_count=step_count)
    return [LambdaLR(optimizer, schedule) for optimizer in optimizers]


def fit_model(
    model: CryDetector,
    seed: int,
    corpus: Corpus,
    step_count: int,
    teachers: Sequence[CryDetector] = (),
) -> CryDetector:
    """Train `model` in place on examples drawn from `seed`, and return it in evaluation mode."""
    generator = ExampleGenerator(corpus, np.random.default_rng(seed))
    model.train().to(memory_format=torch.channels_last)
    learning_rate = STUDENT_LEARNING_RATE if teachers else TEACHER_LEARNING_RATE
    schedulers = create_schedulers(model, learning_rate, step_count)
    step_losses = []
    for step in range(1, step_count + 1):
        examples = [generator.draw_example() for _ in range(BATCH_SIZE)]
        losses, label_losses = compute_losses(model, examples, teachers)
        generator.prioritize_hard_negatives(examples, label_losses.tolist())
        loss = losses.mean()
        loss.backward()
        for scheduler in schedulers:
            scheduler.optimizer.step()
            scheduler.step()
        model.zero_grad()
        step_losses.append(loss.item())
        if step % LOG_INTERVAL == 0:
            mean_loss = np.mean(step_losses[-LOG_INTERVAL:])
            logger.info("seed %d, step %d: loss %.4f", seed, step, mean_loss)
    return model.eval()
