"""Trains one network for each step count, and exports them to the app as an ensemble."""

import argparse
import logging
from functools import partial
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits
from torch.optim.lr_scheduler import LambdaLR

from cry_training.corpus import Corpus, load_corpus
from cry_training.examples import Example, ExampleGenerator
from cry_training.export import export_ensemble
from cry_training.muon import Muon
from cry_training.network import TIME_STRIDE, CryDetector

BATCH_SIZE = 32
LEARNING_RATE = 6e-3
WEIGHT_DECAY = 0.1
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.5
DECISIVE_RANKS = slice(12, 26)
MIN_LABEL_RATIO = 0.15
LOG_INTERVAL = 250

logger = logging.getLogger(__name__)


def stack_examples(examples: list[Example]) -> tuple[Tensor, Tensor]:
    inputs = np.stack([example.network_input for example in examples])
    labels = np.stack([example.frame_labels[::TIME_STRIDE] for example in examples])
    return torch.from_numpy(inputs), torch.from_numpy(labels)


def compute_losses(logits: Tensor, labels: Tensor) -> Tensor:
    """Return each example's frame loss plus the loss of the app's decision on the whole clip."""
    frame_losses = binary_cross_entropy_with_logits(logits, labels, reduction="none").mean(dim=1)
    # The app reports a cry when 30% of the logits are positive, so those around that rank decide.
    decisive_logits = logits.sort(descending=True).values[:, DECISIVE_RANKS].mean(dim=1)
    cry_ratios = labels.mean(dim=1)
    is_cry = cry_ratios >= MIN_LABEL_RATIO
    clip_losses = binary_cross_entropy_with_logits(
        decisive_logits, is_cry.float(), reduction="none"
    )
    return frame_losses + clip_losses * (is_cry | (cry_ratios == 0))


def compute_learning_rate_factor(step: int, step_count: int) -> float:
    """Warm up, hold, then decay linearly to 0."""
    return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_FRACTION)


def create_schedulers(model: CryDetector, step_count: int) -> list[LambdaLR]:
    """Schedule Muon for the kernels of the hidden layers and AdamW for the other parameters."""
    kernels = [layer.convolution.weight for layer in model.layers[1:]]
    other_parameters = [item for item in model.parameters() if item not in set(kernels)]
    optimizers = [
        Muon(kernels, LEARNING_RATE, weight_decay=WEIGHT_DECAY),
        torch.optim.AdamW(other_parameters, LEARNING_RATE, weight_decay=0, fused=True),
    ]
    schedule = partial(compute_learning_rate_factor, step_count=step_count)
    return [LambdaLR(optimizer, schedule) for optimizer in optimizers]


def train_model(corpus: Corpus, step_count: int, seed: int) -> CryDetector:
    torch.manual_seed(seed)
    generator = ExampleGenerator(corpus, np.random.default_rng(seed))
    model = CryDetector().to(memory_format=torch.channels_last)
    schedulers = create_schedulers(model, step_count)
    step_losses = []
    for step in range(1, step_count + 1):
        examples = [generator.draw_example() for _ in range(BATCH_SIZE)]
        inputs, labels = stack_examples(examples)
        losses = compute_losses(model(inputs), labels)
        generator.prioritize_hard_negatives(examples, losses.tolist())
        loss = losses.mean()
        model.zero_grad()
        loss.backward()
        for scheduler in schedulers:
            scheduler.optimizer.step()
            scheduler.step()
        step_losses.append(loss.item())
        if step % LOG_INTERVAL == 0:
            logger.info("step %d: loss %.4f", step, np.mean(step_losses[-LOG_INTERVAL:]))
    return model.eval()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("--step-counts", type=int, nargs="+", default=[5200, 2200])
    parser.add_argument("--seed", type=int, default=2, help="seed of the first network")
    parser.add_argument("--exclude-sources", nargs="+", default=[], metavar="SOURCE")
    arguments = parser.parse_args()

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # One thread fixes the order of floating-point sums, so a seed reproduces its weights.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    corpus = load_corpus(arguments.corpus_directory, arguments.exclude_sources)
    export_ensemble(
        [
            train_model(corpus, step_count, seed)
            for seed, step_count in enumerate(arguments.step_counts, start=arguments.seed)
        ]
    )


if __name__ == "__main__":
    main()
