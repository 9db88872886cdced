"""Losses against the labels and against an ensemble of teachers, one value per example."""

import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy

from cry_training.sound_classes import Label

CRY_WEIGHT = 2
LABEL_WEIGHT = 0.3
FRAME_WEIGHT = 0.5
# Some uploads are mislabelled, and frame labels are estimated from loudness.
LABEL_SMOOTHING = 0.03
# With less crying than this, an example counts neither as a cry nor as a negative.
MIN_CRY_RATIO = 0.15
DISTILLATION_TEMPERATURE = 2


def compute_cry_logits(label_logits: Tensor) -> Tensor:
    """Return the log-odds of Label.CRY against all other labels together."""
    return label_logits[:, Label.CRY] - label_logits[:, Label.CRY + 1 :].logsumexp(dim=1)


def compute_smoothed_losses(logits: Tensor, targets: Tensor) -> Tensor:
    smoothed_targets = targets.float().clamp(LABEL_SMOOTHING, 1 - LABEL_SMOOTHING)
    return binary_cross_entropy_with_logits(logits, smoothed_targets, reduction="none")


def compute_label_losses(label_logits: Tensor, labels: Tensor, frame_labels: Tensor) -> Tensor:
    is_cry = labels == Label.CRY
    is_unambiguous = ~is_cry | (frame_labels.mean(dim=1) >= MIN_CRY_RATIO)
    cry_losses = compute_smoothed_losses(compute_cry_logits(label_logits), is_cry)
    label_losses = cross_entropy(label_logits, labels, reduction="none")
    return CRY_WEIGHT * cry_losses * is_unambiguous + LABEL_WEIGHT * label_losses


def compute_frame_losses(frame_logits: Tensor, frame_labels: Tensor) -> Tensor:
    """Negatives have no loss, because the app reads the frames only after it has found a cry."""
    losses = compute_smoothed_losses(frame_logits, frame_labels).mean(dim=1)
    return FRAME_WEIGHT * losses * frame_labels.any(dim=1)


def compute_distillation_losses(label_logits: Tensor, teacher_logits: Tensor) -> Tensor:
    cry_losses = binary_cross_entropy_with_logits(
        compute_cry_logits(label_logits) / DISTILLATION_TEMPERATURE,
        torch.sigmoid(compute_cry_logits(teacher_logits) / DISTILLATION_TEMPERATURE),
        reduction="none",
    )
    label_losses = cross_entropy(
        label_logits / DISTILLATION_TEMPERATURE,
        torch.softmax(teacher_logits / DISTILLATION_TEMPERATURE, dim=1),
        reduction="none",
    )
    return DISTILLATION_TEMPERATURE**2 * (CRY_WEIGHT * cry_losses + LABEL_WEIGHT * label_losses)
